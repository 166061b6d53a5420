import { ApiError } from '../../api/apiError';
import { describeRenderError, getPercentage } from './describeExport';

test.each([
  ['render_limit_reached', /already have 3 videos/],
  ['rendering_unavailable', /cannot be made right now, and no credits were used/],
  ['storage_limit_reached', /Delete some exports/],
  ['music_track_not_found', /choose another track/],
  ['video_invalid', /5 to 30 seconds/],
  ['design_stale', /changed on another phone/],
  ['design_deleted', /deleted on another phone/],
  ['unreachable', /^Needs connection/],
])('a render request that fails with %s has its own message', (code, expectedMessage) => {
  expect(describeRenderError(new ApiError(code, null))).toMatch(expectedMessage);
});

test.each([
  [0.29, 29],
  [0.996, 99],
  [1, 100],
])('a progress of %d is shown as %d percent', (progress, expectedPercentage) => {
  expect(getPercentage(progress)).toBe(expectedPercentage);
});
