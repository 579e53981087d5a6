import type { RevealStyleId } from '@/lib/domain/types';

import type { NonEmptyList } from './sampling';
import type { SceneryLayer, SceneryVariant } from './scenery/layers';
import type { ShapeName } from './shapes';

export interface GiftWrap {
  box: readonly [light: string, dark: string];
  lid: string;
  ribbon: readonly [light: string, dark: string];
  pattern: ShapeName | 'stripes' | 'plaid';
  patternColor: string;
}

export interface RevealStyle {
  name: string;
  /** Top to bottom. */
  gradient: readonly [string, string, string];
  /** Top to bottom. White text has a contrast of at least 4.5 on each color. */
  bannerGradient: readonly [string, string];
  /** The hold ring and the light from the box. */
  glow: string;
  gift: GiftWrap;
  card: {
    background: string;
    edge: string;
    panel: string;
    text: string;
    mutedText: string;
    accent: string;
    /** The gradient behind an initial runs from this to `accent`. */
    accentShade: string;
  };
  /** The main button, which stands on the lowest part of the scenery. */
  button: { background: string; text: string };
  confetti: { colors: NonEmptyList<string>; shapes: NonEmptyList<ShapeName> };
  /** Layers from back to front. */
  scenery: Record<SceneryVariant, readonly SceneryLayer[]>;
}

const WHITE = '#FFFFFF';
const GOLD_RIBBON = ['#FFD976', '#E3A72F'] as const;

/** Highlights and shadows on any gift. */
export const GIFT_SHADING = { highlight: WHITE, shadow: '#000000' };

/** The gift of the app icon and of illustrations. */
export const BRAND_GIFT_WRAP: GiftWrap = {
  box: ['#E0405F', '#A81B3B'],
  lid: '#EA5470',
  ribbon: GOLD_RIBBON,
  pattern: 'sparkle',
  patternColor: '#F294A6',
};

const GOLD_BAUBLES: SceneryLayer = {
  kind: 'baubles',
  colors: [
    ['#FFF6DC', '#B9975A'],
    ['#FFE08A', '#9A620A'],
  ],
  threadColor: '#E9C46A',
};
const GOLD_BOKEH = {
  kind: 'particles',
  shape: 'bokeh',
  motion: 'float',
  colors: ['#FFD976', '#FFB84D'],
} as const;
const SPARKLES = {
  kind: 'particles',
  shape: 'sparkle',
  motion: 'twinkle',
  opacity: [0.7, 1],
} as const;
const SNOWFLAKES = {
  kind: 'particles',
  shape: 'snowflake',
  motion: 'fall',
  colors: [WHITE, '#CFE9FF'],
} as const;
const EMBERS = {
  kind: 'particles',
  shape: 'ember',
  motion: 'rise',
  colors: ['#FFC56B', '#FF8A3D'],
  opacity: [0.7, 1],
} as const;
const PEPPERMINTS: SceneryLayer = {
  kind: 'peppermints',
  colors: ['#E01E3C', '#1FA26B'],
  baseColor: WHITE,
};
const STRING_LIGHTS: SceneryLayer = {
  kind: 'stringLights',
  colors: ['#FFF0C2', '#FFB347', '#FF7A59'],
  wireColor: '#6B4226',
};
const MOON: SceneryLayer = { kind: 'moon', color: '#FFF1BF' };

export const REVEAL_STYLES: Record<RevealStyleId, RevealStyle> = {
  golden: {
    name: 'Golden',
    gradient: ['#241503', '#6E480E', '#C9952C'],
    bannerGradient: ['#2E1B04', '#85590F'],
    glow: '#FFD976',
    gift: {
      box: ['#FFF9E8', '#E8D3A0'],
      lid: '#FFFDF5',
      ribbon: ['#F5C451', '#C4861A'],
      pattern: 'diamond',
      patternColor: '#DDB45A',
    },
    card: {
      background: '#FFF8E1',
      panel: '#F6EBC8',
      text: '#2B1D05',
      mutedText: '#66532B',
      accent: '#8A5A00',
      accentShade: '#D9A233',
      edge: '#F0D995',
    },
    button: { background: '#2B1D05', text: '#FFF8E1' },
    confetti: {
      colors: ['#FFD976', '#FFF3CF', '#E3A72F', '#F5C451', '#C98A1B'],
      shapes: ['strip', 'sparkle', 'circle', 'streamer'],
    },
    scenery: {
      screen: [
        { kind: 'dust', color: '#FFD976', count: 90 },
        { ...GOLD_BOKEH, count: 11, size: [36, 104], opacity: [0.07, 0.18] },
        { ...SPARKLES, colors: ['#FFF3CF', '#FFD976'], count: 11, size: [9, 21] },
        GOLD_BAUBLES,
        {
          kind: 'hill',
          color: '#D9A63C',
          height: 100,
          phase: 1.5,
          props: { kind: 'pines', color: '#C48F26', detailColor: '#FFE9AD' },
        },
        { kind: 'hill', color: '#F2CF7A', height: 62, phase: 4 },
      ],
      banner: [
        { ...GOLD_BOKEH, count: 5, size: [26, 58], opacity: [0.08, 0.18] },
        { ...SPARKLES, colors: ['#FFF3CF'], count: 3, size: [10, 17] },
        GOLD_BAUBLES,
      ],
    },
  },
  frost: {
    name: 'Frost',
    gradient: ['#0F2A4A', '#2F6CA5', '#9CCBEE'],
    bannerGradient: ['#0F2A4A', '#2F6CA5'],
    glow: '#D5EEFF',
    gift: {
      box: ['#F7FCFF', '#BBDAF2'],
      lid: WHITE,
      ribbon: ['#6DB9F5', '#2F7FCB'],
      pattern: 'snowflake',
      patternColor: '#6FAEE0',
    },
    card: {
      background: '#F2F9FF',
      panel: '#DFEDF9',
      text: '#0F2A4A',
      mutedText: '#435E7D',
      accent: '#1F5F99',
      accentShade: '#5AA7E6',
      edge: WHITE,
    },
    button: { background: '#0F2A4A', text: WHITE },
    confetti: {
      colors: [WHITE, '#BFE3FF', '#6DB9F5', '#4A9BE3', '#9AD0FA'],
      shapes: ['snowflake', 'diamond', 'circle'],
    },
    scenery: {
      screen: [
        { kind: 'dust', color: WHITE, count: 70 },
        { kind: 'mountains', color: '#6FA5D3', snowColor: '#D6EAFA', height: 190 },
        {
          kind: 'hill',
          color: '#CFE5F7',
          height: 100,
          phase: 1.6,
          props: { kind: 'pines', color: '#2A6297', detailColor: '#E4F4FF' },
        },
        { kind: 'hill', color: '#F7FCFF', height: 62, phase: 4.2 },
        { ...SNOWFLAKES, count: 11, size: [14, 34], opacity: [0.3, 0.6] },
        { ...SNOWFLAKES, shape: 'circle', count: 13, size: [5, 11], opacity: [0.5, 0.9] },
      ],
      banner: [
        { kind: 'dust', color: WHITE, count: 26 },
        { ...SNOWFLAKES, count: 6, size: [16, 37], opacity: [0.5, 0.9] },
      ],
    },
  },
  northernLights: {
    name: 'Northern lights',
    gradient: ['#04121F', '#0A3B42', '#2C2263'],
    bannerGradient: ['#04121F', '#2C2263'],
    glow: '#5EF2B8',
    gift: {
      box: ['#8A63F0', '#4F2FB0'],
      lid: '#9B7BFA',
      ribbon: ['#7DF7C8', '#25C08B'],
      pattern: 'sparkle',
      patternColor: '#C3B0FF',
    },
    card: {
      background: '#0C2230',
      panel: '#13363F',
      text: '#F0FFF9',
      mutedText: '#A9C9C4',
      accent: '#5EF2B8',
      accentShade: '#8FB4FF',
      edge: '#2F8573',
    },
    button: { background: '#5EF2B8', text: '#04121F' },
    confetti: {
      colors: ['#5EF2B8', '#A98BFF', '#6FD3FF', '#F59BE0', '#E6FFF5'],
      shapes: ['streamer', 'diamond', 'strip', 'sparkle'],
    },
    scenery: {
      screen: [
        { kind: 'dust', color: WHITE, count: 110 },
        { kind: 'aurora', colors: ['#3DF0A8', '#3FB8F0', '#A070FF'], opacity: 0.36 },
        { ...SPARKLES, colors: [WHITE], count: 8, size: [7, 13] },
        { kind: 'mountains', color: '#1A2350', snowColor: '#5563A8', height: 200 },
        {
          kind: 'hill',
          color: '#040D18',
          height: 84,
          phase: 1.4,
          props: { kind: 'pines', color: '#040D18', detailColor: '#0F3340' },
        },
      ],
      banner: [
        { kind: 'dust', color: WHITE, count: 26 },
        { kind: 'aurora', colors: ['#19C98C', '#7A4BE8'], opacity: 0.34 },
      ],
    },
  },
  candyCane: {
    name: 'Candy cane',
    gradient: ['#8E0B22', '#C8102E', '#D92C47'],
    bannerGradient: ['#8E0B22', '#C8102E'],
    glow: '#FFE9EC',
    gift: {
      box: [WHITE, '#F3D9DC'],
      lid: WHITE,
      ribbon: ['#2FBF80', '#12804F'],
      pattern: 'stripes',
      patternColor: '#EE4660',
    },
    card: {
      background: WHITE,
      panel: '#FDECEE',
      text: '#3A0A12',
      mutedText: '#7A4A52',
      accent: '#C8102E',
      accentShade: '#F5627A',
      edge: WHITE,
    },
    button: { background: '#0F6B42', text: WHITE },
    confetti: {
      colors: [WHITE, '#3DD598', '#FFB3C0', '#FFD976', '#FF8098'],
      shapes: ['cane', 'heart', 'circle', 'strip'],
    },
    scenery: {
      screen: [
        { kind: 'stripes', color: WHITE, opacity: 0.09 },
        { ...SPARKLES, colors: [WHITE, '#FFD1D9'], count: 8, size: [8, 16] },
        PEPPERMINTS,
        {
          kind: 'hill',
          color: '#FFC4CE',
          height: 96,
          phase: 1.2,
          props: { kind: 'canes', color: WHITE, detailColor: '#F0506A' },
        },
        { kind: 'hill', color: '#FFF5F6', height: 62, phase: 4 },
      ],
      banner: [{ kind: 'stripes', color: WHITE, opacity: 0.09 }, PEPPERMINTS],
    },
  },
  fireside: {
    name: 'Fireside',
    gradient: ['#160704', '#5C190A', '#C9581A'],
    bannerGradient: ['#1F0A05', '#8F3410'],
    glow: '#FFB866',
    gift: {
      box: ['#23895A', '#0F5535'],
      lid: '#2A9A66',
      ribbon: ['#FFC56B', '#E58A2B'],
      pattern: 'plaid',
      patternColor: '#A5E3BE',
    },
    card: {
      background: '#FFF1E0',
      panel: '#FBE3CB',
      text: '#33140A',
      mutedText: '#74493A',
      accent: '#A8400F',
      accentShade: '#EB8A3A',
      edge: '#FFD9AE',
    },
    button: { background: '#FFC56B', text: '#2A0C05' },
    confetti: {
      colors: ['#FFC56B', '#FF8A3D', '#FFF1E0', '#F2552C', '#FFE08A'],
      shapes: ['leaf', 'circle', 'sparkle', 'strip'],
    },
    scenery: {
      screen: [
        {
          kind: 'hill',
          color: '#6B220B',
          height: 112,
          phase: 1.9,
          props: { kind: 'pines', color: '#3D1207', detailColor: '#8F3410' },
        },
        { kind: 'hill', color: '#2A0C05', height: 96, phase: 5.07 },
        {
          kind: 'logFire',
          colors: ['#F2622A', '#FF9F3D', '#FFE29A'],
          logColors: ['#4A1F0E', '#D9925A'],
          height: 112,
        },
        { ...EMBERS, count: 16, size: [12, 26] },
        STRING_LIGHTS,
      ],
      banner: [{ ...EMBERS, count: 7, size: [12, 22] }, STRING_LIGHTS],
    },
  },
  starryNight: {
    name: 'Starry night',
    gradient: ['#05071F', '#141B54', '#33308A'],
    bannerGradient: ['#080B2B', '#33308A'],
    glow: '#FFD976',
    gift: {
      box: ['#4C58DB', '#262C93'],
      lid: '#5A68EC',
      ribbon: GOLD_RIBBON,
      pattern: 'star',
      patternColor: '#A9B2FF',
    },
    card: {
      background: '#12163F',
      panel: '#20255A',
      text: WHITE,
      mutedText: '#BDC1E8',
      accent: '#FFD976',
      accentShade: '#FFF3CF',
      edge: '#6E6584',
    },
    button: { background: '#FFD976', text: '#12163F' },
    confetti: {
      colors: ['#FFD976', WHITE, '#9AA5FF', '#FFF1BF', '#F5B942'],
      shapes: ['star', 'sparkle', 'circle'],
    },
    scenery: {
      screen: [
        { kind: 'dust', color: WHITE, count: 170 },
        MOON,
        { ...SPARKLES, colors: ['#FFD976', WHITE], count: 16, size: [7, 18] },
        { kind: 'shootingStar', color: WHITE },
        { kind: 'hill', color: '#3B3A9C', height: 128, phase: 3.6 },
        {
          kind: 'hill',
          color: '#090B2E',
          height: 100,
          phase: 1,
          props: { kind: 'houses', color: '#090B2E', detailColor: '#FFD976' },
        },
      ],
      banner: [
        { kind: 'dust', color: WHITE, count: 36 },
        MOON,
        { ...SPARKLES, colors: ['#FFD976'], count: 3, size: [9, 15] },
      ],
    },
  },
};
