import type { NonEmptyList, Range } from '../sampling';
import type { ShapeName } from '../shapes';

type Colors = NonEmptyList<string>;

/** Sizes are in points and counts are for a 390 x 844 screen; `SceneLayout` scales both. */
interface LayerFields {
  /** Motionless dots, drawn as one path. */
  dust: { color: string; count: number };
  particles: {
    shape: ShapeName | 'bokeh' | 'ember';
    motion: 'fall' | 'rise' | 'twinkle' | 'float';
    colors: Colors;
    count: number;
    size: Range;
    opacity: Range;
  };
  aurora: { colors: Colors; opacity: number };
  stripes: { color: string; opacity: number };
  moon: { color: string };
  shootingStar: { color: string };
  baubles: { colors: NonEmptyList<readonly [light: string, dark: string]>; threadColor: string };
  stringLights: { colors: Colors; wireColor: string };
  peppermints: { colors: Colors; baseColor: string };
  /** `colors` run from the outer flame to the inner one. `height` is that of its base. */
  logFire: { colors: Colors; logColors: readonly [bark: string, end: string]; height: number };
  mountains: { color: string; snowColor: string; height: number };
  hill: {
    color: string;
    height: number;
    /** Shifts the ridge's wave, in radians. */
    phase: number;
    props?: { kind: 'pines' | 'houses' | 'canes'; color: string; detailColor: string };
  };
}

export type SceneryLayer<Kind extends keyof LayerFields = keyof LayerFields> = {
  [Key in Kind]: { kind: Key } & LayerFields[Key];
}[Kind];

export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type SceneryVariant = 'screen' | 'banner';

export interface SceneLayout {
  variant: SceneryVariant;
  width: number;
  height: number;
  /** Multiplies a layer's sizes. */
  scale: number;
  /** Replaces `scale` for the landscape, which has to stay below the hint on a short screen. */
  groundScale: number;
  /** Multiplies a layer's counts. At most 1, which bounds the number of animated views. */
  density: number;
  /** Where ornaments may be drawn. In a banner it excludes the text, the buttons and the gift. */
  openArea: Frame;
}

export interface LayerProps<Kind extends keyof LayerFields> {
  layer: SceneryLayer<Kind>;
  layout: SceneLayout;
}

const REFERENCE_WIDTH = 390;
const REFERENCE_HEIGHT = 844;
const MIN_SCALE = 0.24;
const MAX_SCALE = 1.2;
/** A banner at least this high is a screen header, with buttons in its top corners. */
const MIN_HEADER_HEIGHT = 150;
const HEADER_BUTTON_INSET = 76;
const CARD_GIFT_INSET = 100;

function clampScale(scale: number): number {
  return Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));
}

export function createSceneLayout(
  variant: SceneryVariant,
  width: number,
  height: number,
): SceneLayout {
  const groundScale = clampScale(Math.max((height - 200) / 644, Math.min(0.36, width / 780)));
  const size = { variant, width, height, groundScale };
  if (variant === 'screen') {
    // A wide preview shows the scene larger than its height alone would allow.
    const scale = clampScale(Math.min(width / REFERENCE_WIDTH, Math.max(0.45, height / 760)));
    const density = (width * height) / (REFERENCE_WIDTH * REFERENCE_HEIGHT * scale ** 2);
    return {
      ...size,
      scale,
      density: Math.min(1, density),
      openArea: { x: 0, y: 0, width, height },
    };
  }
  if (height >= MIN_HEADER_HEIGHT) {
    const x = HEADER_BUTTON_INSET;
    const openArea = { x, y: height * 0.06, width: width - 2 * x, height: height * 0.42 };
    return { ...size, scale: 0.85, density: 1, openArea };
  }
  const x = width * 0.5;
  const openArea = {
    x,
    y: 6,
    width: Math.max(0, width - x - CARD_GIFT_INSET),
    height: height - 12,
  };
  return { ...size, scale: 0.6, density: 0.6, openArea };
}
