import Svg, { G, Path } from 'react-native-svg';
import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { VictoryPie } from 'victory-native/lib/components/victory-pie';
import { Slice } from 'victory-native/lib/components/victory-primitives/slice';
import { STORAGE_TARGETS } from '../../../../domain/gas/gasFill';
import { useFormatter } from '../../../hooks/App/useFormatter';
import { useIsPrinting } from '../../../hooks/Print/usePrintScale';
import { formatFill } from '../../../presenters/Gas/gasLabels';
import { ChartPath } from '../../atoms/Chart/ChartPath';
import { AppText } from '../../atoms/Common/AppText';
import { PrintDrawing } from '../../atoms/Print/PrintDrawing';
import { PrintLabel } from '../../atoms/Print/PrintLabel';
import { palette } from '../../theme/palette';
import { PRINT_DRAWING, printPalette } from '../../theme/print';
import { ChartLabel } from '../Chart/ChartLabel';

interface Props {
  fullPct: number;
}

const WIDTH = 246;
const HEIGHT = 100;
const CENTER = { x: WIDTH / 2, y: 98 };
/** Leaves room at the right for a label as wide as "90 %". */
const OUTER_RADIUS = 91;
const INNER_RADIUS = 77;
const MARKER_OVERHANG = 4;
const PRINT_ZOOM = 2.4;
/** As in "71.6%". */
const MAX_SHORT_LEVEL_LENGTH = 5;

const SCREEN_COLORS = {
  track: palette.overlay,
  fill: palette.selected,
  casing: palette.inset,
  marker: palette.textStrong,
};
const PRINT_COLORS = {
  track: printPalette.rule,
  fill: printPalette.accent,
  casing: printPalette.paper,
  marker: printPalette.ink,
};

/** Degrees clockwise from twelve o'clock. The arc stops at its ends, whatever the fill. */
function getAngle(fullPct: number): number {
  return -90 + 1.8 * Math.min(Math.max(fullPct, 0), 100);
}

function getPoint(fullPct: number, radius: number): { x: number; y: number } {
  const radians = (getAngle(fullPct) * Math.PI) / 180;
  return { x: CENTER.x + radius * Math.sin(radians), y: CENTER.y - radius * Math.cos(radians) };
}

function renderArc(fullPct: number, color: string): ReactElement {
  return (
    <VictoryPie
      standalone={false}
      origin={CENTER}
      radius={OUTER_RADIUS}
      innerRadius={INNER_RADIUS}
      cornerRadius={OUTER_RADIUS - INNER_RADIUS}
      startAngle={getAngle(0)}
      endAngle={getAngle(fullPct)}
      data={[1]}
      colorScale={[color]}
      labels={() => null}
      dataComponent={<Slice pathComponent={<ChartPath />} />}
    />
  );
}

/** A half circle with the 80% and 90% markers. */
export const FillGauge = memo(function FillGauge({ fullPct }: Props): ReactElement {
  const formatter = useFormatter();
  const level = formatFill(fullPct, formatter);
  const isPrinting = useIsPrinting();
  const colors = isPrinting ? PRINT_COLORS : SCREEN_COLORS;
  const dial = (
    <>
      {renderArc(100, colors.track)}
      {fullPct > 0 && renderArc(fullPct, colors.fill)}
      {STORAGE_TARGETS.map((targetPct) => {
        const inner = getPoint(targetPct, INNER_RADIUS - MARKER_OVERHANG);
        const outer = getPoint(targetPct, OUTER_RADIUS + MARKER_OVERHANG);
        const line = `M${inner.x},${inner.y}L${outer.x},${outer.y}`;
        const target = formatter.formatFixedPercent(targetPct);
        const labelPoint = { x: outer.x + 4, y: outer.y - 3 };
        return (
          <G key={targetPct}>
            <ChartPath d={line} style={{ stroke: colors.casing, strokeWidth: 4.5 }} />
            <Path
              testID={`target-marker-${targetPct}`}
              d={line}
              stroke={colors.marker}
              strokeWidth={2}
            />
            {isPrinting ? (
              <PrintLabel
                text={t({ message: `${target} target`, comment: 'Marks a gauge; target is "90%"' })}
                {...labelPoint}
                size={6}
              />
            ) : (
              <ChartLabel text={target} {...labelPoint} anchor="start" />
            )}
          </G>
        );
      })}
    </>
  );

  if (isPrinting) {
    return (
      <PrintDrawing height={HEIGHT * PRINT_ZOOM}>
        <G
          transform={`translate(${(PRINT_DRAWING.width - WIDTH * PRINT_ZOOM) / 2} 0) scale(${PRINT_ZOOM})`}
        >
          {dial}
          <PrintLabel
            text={level}
            x={CENTER.x}
            y={CENTER.y - 20}
            anchor="middle"
            size={26}
            isBold
          />
        </G>
      </PrintDrawing>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t`Storage is ${level} full, against targets of 80% and 90%.`}
    >
      <Svg width={WIDTH} height={HEIGHT}>
        {dial}
      </Svg>
      <AppText
        variant="hero"
        allowFontScaling={false}
        style={[styles.level, level.length > MAX_SHORT_LEVEL_LENGTH && styles.longLevel]}
      >
        {level}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  level: { position: 'absolute', left: 0, right: 0, bottom: -4, fontSize: 38, textAlign: 'center' },
  longLevel: { fontSize: 32 },
});
