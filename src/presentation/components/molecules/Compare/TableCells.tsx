import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAreaName } from '../../../i18n/placeNames';
import { AppText } from '../../atoms/Common/AppText';
import { Flag } from '../../atoms/Common/Flag';
import { layout } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { DETAIL_TEXT_STYLE, tableStyles, type ColumnContent } from './useTableLayout';

interface CountryNameProps {
  code: string;
  isAbbreviated: boolean;
  isOwn?: boolean;
}

export function CountryName({ code, isAbbreviated, isOwn }: CountryNameProps): ReactElement {
  return (
    <View style={styles.name}>
      <Flag code={code} size={14} />
      <AppText
        variant="control"
        color={isOwn ? palette.textHighlight : undefined}
        style={!isAbbreviated && layout.shrink}
      >
        {isAbbreviated ? code : getAreaName(code)}
      </AppText>
    </View>
  );
}

export function CellText({ cell }: { cell: ColumnContent['cells'][number] }): ReactElement {
  return (
    <>
      <AppText variant="labelStrong" style={tableStyles.cellText}>
        {cell.valueText}
      </AppText>
      {cell.details.map((detail) => (
        <AppText key={detail} variant="footnote" style={[tableStyles.cellText, DETAIL_TEXT_STYLE]}>
          {detail}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
