/** The lamp on the Welcome screen and in the app's icon. It stands on y = 200, centred on x = 120. */
export const LAMP = {
  bulb: 'M108 108a12 12 0 0 0 24 0z',
  shade: 'M98 52h44l20 56H78z',
  stemAndCord: 'M120 120v16M146 108v18',
  base: 'M112 136h16c0 12 16 20 16 38 0 12-6 21-12 26h-24c-6-5-12-14-12-26 0-18 16-26 16-38z',
};
