import { createShapeItems, parseContours } from './lottie';

describe('parseContours', () => {
  it('gives a line zero tangents and starts a contour at each M', () => {
    const [first, second] = parseContours('M0 0L4 -2ZM1 1L2 2');
    const zeroTangents = [
      [0, 0],
      [0, 0],
    ];
    expect(first).toEqual({
      c: true,
      v: [
        [0, 0],
        [4, -2],
      ],
      i: zeroTangents,
      o: zeroTangents,
    });
    expect(second).toMatchObject({
      c: false,
      v: [
        [1, 1],
        [2, 2],
      ],
    });
  });

  it('makes the control points of a curve relative to their vertices', () => {
    expect(parseContours('M1 1C2 3 7 8 10 10')).toEqual([
      {
        c: false,
        v: [
          [1, 1],
          [10, 10],
        ],
        i: [
          [0, 0],
          [-3, -2],
        ],
        o: [
          [1, 2],
          [0, 0],
        ],
      },
    ]);
  });
});

describe('createShapeItems', () => {
  it('fills a shape with channels from 0 to 1', () => {
    expect(createShapeItems({ path: 'M0 0L1 1Z' }, '#FF3300')).toMatchObject([
      { ty: 'sh' },
      { ty: 'fl', c: { k: [1, 0.2, 0, 1] } },
    ]);
  });

  it('strokes a shape that has a strokeWidth', () => {
    expect(createShapeItems({ path: 'M0 0L1 1', strokeWidth: 2 }, '#FFFFFF')).toMatchObject([
      { ty: 'sh' },
      { ty: 'st', w: { k: 2 } },
    ]);
  });
});
