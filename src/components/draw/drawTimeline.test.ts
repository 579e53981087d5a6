import { getTagPose, TIMELINE } from './drawTimeline';

describe.each([3, 4, 5, 6, 7, 8, 9])('with %i slots', (slotCount) => {
  const indexes = Array.from({ length: slotCount }, (_, index) => index);

  it('has every tag in the box when the orbit ends', () => {
    for (const index of indexes) {
      expect(getTagPose(TIMELINE.orbit[1], index, slotCount).entry).toBe(1);
    }
  });

  it('moves each tag continuously', () => {
    const distances = indexes.flatMap((index) =>
      Array.from({ length: TIMELINE.orbit[1] }, (_, elapsedMs) => {
        const pose = getTagPose(elapsedMs, index, slotCount);
        const nextPose = getTagPose(elapsedMs + 1, index, slotCount);
        return Math.hypot(nextPose.x - pose.x, nextPose.y - pose.y);
      }),
    );
    expect(Math.max(...distances)).toBeLessThan(0.03);
  });
});
