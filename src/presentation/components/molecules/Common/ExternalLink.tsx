import type { ReactElement } from 'react';
import { useOpenUrl } from '../../../hooks/App/useOpenUrl';
import { TextButton } from '../../atoms/Common/TextButton';

interface Props {
  title: string;
  url: string;
}

export function ExternalLink({ title, url }: Props): ReactElement {
  const openUrl = useOpenUrl();
  return <TextButton role="link" title={title} icon="open-outline" onPress={() => openUrl(url)} />;
}
