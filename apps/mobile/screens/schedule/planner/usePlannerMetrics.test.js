import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { usePlannerMetrics } from './usePlannerMetrics';

test.each([
  [2.625, 1, 158],
  [2.625, 1.15, 181],
  [3, 1, 180],
])(
  'at density %p and font scale %p, an hour is %p whole pixels',
  (scale, fontScale, pixelCount) => {
    Dimensions.set({ window: { width: 390, height: 844, scale, fontScale } });

    const { result } = renderHook(usePlannerMetrics);

    expect(result.current.hourHeight * scale).toBeCloseTo(pixelCount, 5);
  },
);
