import { Circle, Line, Polyline } from 'react-native-svg';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CHART_HEIGHT } from '@components/charts/ChartFrame';
import LineChart, { type TimePoint } from '@components/charts/LineChart';
import { DAY } from '@models/common/Time';

function renderChart(points: TimePoint[], limit?: number) {
  render(
    <LineChart
      label="Pressure"
      from={0}
      to={DAY}
      series={[{ label: 'Readings', tone: 'info', segments: [points] }]}
      referenceLines={
        limit === undefined
          ? []
          : [{ label: 'Limit', tone: 'danger', dashed: true, value: limit }]
      }
      formatTime={() => '12:00'}
      formatValue={String}
    />,
  );
  fireEvent(screen.getByLabelText('Pressure'), 'layout', {
    nativeEvent: { layout: { width: 320 } },
  });
}

test('a limit far above the readings is drawn inside the chart, above their line', () => {
  renderChart(
    [
      { at: 0, value: 10 },
      { at: DAY, value: 20 },
    ],
    900,
  );

  const [limitLine] = screen
    .UNSAFE_getAllByType(Line)
    .filter(({ props }) => props.strokeDasharray);
  const { points } = screen.UNSAFE_getByType(Polyline).props;
  const lastPointY = Number(points.split(',').at(-1));

  expect(limitLine.props.y1).toBeGreaterThan(0);
  expect(limitLine.props.y1).toBeLessThan(lastPointY);
});

test('a single reading of zero is a dot inside the chart', () => {
  renderChart([{ at: DAY, value: 0 }]);

  const { cy } = screen.UNSAFE_getByType(Circle).props;

  expect(cy).toBeGreaterThan(0);
  expect(cy).toBeLessThan(CHART_HEIGHT);
});
