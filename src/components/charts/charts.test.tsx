import '@/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path, Rect } from 'react-native-svg';
import { UnitsProvider } from '@/i18n/units';
import { buildIndexAxis, ChartBars, ChartFrame, ChartLine, ElevationChart } from '.';

function renderChart(chart) {
  render(chart);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 300 } } });
}

/** The plot area spans y from 102 dp (value 0) to 2 dp (value 100). */
function renderMarks(marks, frameProps = {}) {
  renderChart(
    <ChartFrame
      label="Chart"
      height={104}
      xAxis={buildIndexAxis(5)}
      yAxis={{ domain: [0, 100] }}
      {...frameProps}
    >
      {marks}
    </ChartFrame>,
  );
}

test('a line has a gap at a missing value', () => {
  const points = [10, 20, null, 40, 50].map((y, x) => ({ x, y }));
  renderMarks(<ChartLine points={points} color="red" hasFill={false} />);

  expect(screen.UNSAFE_getByType(Path).props.d).toBe('M30,92L90,82M210,62L270,52');
});

test('bars diverge from their baseline', () => {
  const bars = [75, 25].map((y, x) => ({ x, y, color: 'red' }));
  renderMarks(<ChartBars bars={bars} baseline={50} />);

  expect(screen.UNSAFE_getAllByType(Rect).map(({ props }) => [props.y, props.height])).toEqual([
    [27, 25],
    [52, 25],
  ]);
});

test.each(['xAxis', 'yAxis'])('%s omits a label that would overlap another', (axisName) => {
  const ticks = [0, 98, 100].map((value) => ({ value, label: String(value) }));
  renderMarks(null, { [axisName]: { domain: [0, 100], ticks } });

  expect(screen.getAllByText(/\d/).map(({ props }) => props.children)).toEqual(['0', '100']);
});

test.each([
  ['a tap', 'chart-tap'],
  ['a horizontal drag', 'chart-scrub'],
])('%s reports its x value', (_name, gestureId) => {
  const onScrub = jest.fn();
  renderMarks(null, { onScrub });

  fireGestureHandler(getByGestureTestId(gestureId), [{ x: 150 }, { x: 150 }]);

  expect(onScrub).toHaveBeenCalledWith(2);
});

test('an elevation chart uses the athlete’s units', () => {
  renderChart(
    <UnitsProvider system="imperial">
      <ElevationChart
        points={[
          { km: 0, eleM: 143 },
          { km: 42.195, eleM: 3 },
        ]}
      />
    </UnitsProvider>,
  );

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Elevation profile over 26.2 mi, between 10 ft and 469 ft',
  );
});
