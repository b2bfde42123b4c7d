import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MISSING } from '../../../i18n/numberFormatter';
import type { QueryResult } from '../../../hooks/Query/useQuery';
import { AppText } from '../../atoms/Common/AppText';
import { Skeleton } from '../../atoms/Common/Skeleton';
import { palette } from '../../theme/palette';
import { QueryFailure } from './QueryFailure';

interface Props {
  subject: string;
  queries: readonly QueryResult[];
  emptyMessage: string;
  skeletonHeight: number;
}

/** Stands where there is no result, and says why: loading, failed or empty. */
export function CardPlaceholder({
  subject,
  queries,
  emptyMessage,
  skeletonHeight,
}: Props): ReactElement {
  if (queries.some((query) => query.isLoading)) {
    return <Skeleton label={t`Loading ${subject}`} height={skeletonHeight} />;
  }
  const isUnanswered = queries.some((query) => query.hasFailed && !query.hasResponse);
  return (
    <>
      {!isUnanswered && (
        <View>
          <AppText variant="figure">{MISSING}</AppText>
          <AppText variant="label" color={palette.textSoft}>
            {emptyMessage}
          </AppText>
        </View>
      )}
      <QueryFailure subject={subject} queries={queries} />
    </>
  );
}
