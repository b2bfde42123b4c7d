import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { EU_AREA } from '../../../domain/places/areas';
import { EU_COUNTRIES } from '../../../domain/places/countries';
import { GasCardList } from '../../components/organisms/Gas/GasCardList';
import { CountryPicker } from '../../components/organisms/Picker/CountryPicker';
import { ScreenFrame } from '../../components/organisms/Screen/ScreenFrame';
import { useBrowsedArea } from '../../hooks/Navigation/useBrowsedArea';

const AREA_CODES = [EU_AREA, ...EU_COUNTRIES.map(({ code }) => code)];

export function GasScreen(): ReactElement {
  const [area, setArea] = useBrowsedArea();

  return (
    <ScreenFrame
      title={t`Gas`}
      controls={<CountryPicker areaCodes={AREA_CODES} selectedCode={area} onSelect={setArea} />}
    >
      <GasCardList area={area} onAreaChange={setArea} />
    </ScreenFrame>
  );
}
