// These visit every screen, so they cover a new card as soon as everyScreen.ts has its data.
import { i18n } from '@lingui/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import * as rowParser from '../../../src/application/queries/parseRows';
import { MINUTE_MS } from '../../../src/domain/time/durations';
import * as cardContent from '../../../src/presentation/components/organisms/Card/DataCardContent';
import * as explainSheet from '../../../src/presentation/components/organisms/Sheet/ExplainSheet';
import { inspectEveryScreen } from '../support/everyScreen';
import { buildPrices, CURRENT_HOUR, NOW } from '../support/fixtures';
import { pressControl, pullToRefresh, renderApp, restartApp } from '../support/renderApp';

/** The read-out's colour swatches are drawings too. */
const MAX_SWATCH_WIDTH = 30;

const mockReportRender = jest.fn();

jest.mock('../../../src/presentation/navigation/renderRouteLayout', () => {
  const { Profiler } = jest.requireActual('react');
  const actual = jest.requireActual('../../../src/presentation/navigation/renderRouteLayout');
  return {
    renderRouteLayout: (props) => (
      <Profiler
        id={props.route.name}
        onRender={(name) => mockReportRender(name, props.navigation.isFocused())}
      >
        {actual.renderRouteLayout(props)}
      </Profiler>
    ),
  };
});

const renderDrawing = jest.spyOn(Svg.prototype, 'render');
const renderCard = jest.spyOn(cardContent, 'DataCardContent');
const parseRows = jest.spyOn(rowParser, 'parseRows');
const translateMessage = jest.spyOn(i18n, '_');
const renderExplanation = jest.spyOn(explainSheet, 'ExplainSheet').mockReturnValue(<></>);

async function listWorkDuring(action: () => Promise<unknown>) {
  [renderDrawing, renderCard, parseRows].forEach((spy) => spy.mockClear());
  await action();
  return [
    ...parseRows.mock.calls.map(() => 'parsed a response'),
    ...renderCard.mock.calls.map(([{ title }]) => `rendered ${title}`),
    ...renderDrawing.mock.contexts
      .filter(({ props }) => !(props.width <= MAX_SWATCH_WIDTH))
      .map(() => 'rendered a drawing'),
  ];
}

test('a refresh that brings nothing new parses nothing, and renders no card or drawing', async () => {
  const findings = await inspectEveryScreen(async ({ advanceClock }) => {
    if (!screen.queryByTestId('screen-scroll-view')) return [];
    advanceClock(1000);
    return listWorkDuring(pullToRefresh);
  });

  expect(findings).toEqual([]);
});

test('a start on a stale cache parses an unchanged response once', async () => {
  await renderApp();
  parseRows.mockClear();

  const { api } = await restartApp({ now: '2027-01-07T13:50:00Z' });

  expect(api.countCalls('getGeneration')).toBe(1);
  expect(parseRows.mock.calls.filter(([json]) => json.includes('wind_onshore'))).toHaveLength(1);
});

test('a new minute renders no hidden screen', async () => {
  let nowMs = Date.parse(NOW);

  const findings = await inspectEveryScreen(async ({ resumeAt }) => {
    mockReportRender.mockClear();
    nowMs += MINUTE_MS;
    await resumeAt(new Date(nowMs).toISOString());
    expect(mockReportRender).toHaveBeenCalled();
    return mockReportRender.mock.calls.flatMap(([name, isFocused]) => (isFocused ? [] : name));
  });

  expect(findings).toEqual([]);
});

test('a screen that returns to the front shows the current time', async () => {
  const getPrices = () => buildPrices('DE', CURRENT_HOUR, [85.4, 120]);
  const { resumeAt } = await renderApp({ handlers: { getPrices } });
  await pressControl('Gas');
  await resumeAt('2027-01-07T14:05:00Z');

  await pressControl('Dashboard');

  expect(screen.getByText('12.00 ct/kWh')).toBeVisible();
});

test('scrubbing a chart renders no card or drawing', async () => {
  let chartCount = 0;

  const findings = await inspectEveryScreen(() =>
    listWorkDuring(async () => {
      for (const detector of screen.getAllByTestId(/^screen-/)[0].findAllByType(GestureDetector)) {
        const [pan] = detector.props.gesture.toGestureArray();
        if (pan.config.testId !== 'chart-pan') continue;
        chartCount += 1;
        for (const x of [0, 1000]) await act(async () => pan.handlers.onUpdate({ x }));
      }
    }),
  );

  expect(findings).toEqual([]);
  expect(chartCount).toBeGreaterThan(5);
});

test('no explanation is put into words before it is opened', async () => {
  const openedMeanings: string[] = [];
  translateMessage.mockClear();

  const findings = await inspectEveryScreen(async () => {
    const texts = new Set<string>(translateMessage.mock.results.map(({ value }) => value));
    const earlyTexts: string[] = [];
    for (const button of screen.queryAllByLabelText(/^Explain/)) {
      await act(async () => fireEvent.press(button));
      const [{ figure, onClose }] = renderExplanation.mock.lastCall!;
      await act(async () => onClose());
      openedMeanings.push(figure.meaning);
      earlyTexts.push(
        ...[...texts].filter((text) => text.endsWith('.') && figure.meaning.startsWith(text)),
      );
    }
    translateMessage.mockClear();
    return earlyTexts;
  });

  expect(findings).toEqual([]);
  expect(openedMeanings.length).toBeGreaterThan(20);
});
