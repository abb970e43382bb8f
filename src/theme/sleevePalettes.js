function createSleevePalette(base, primary, secondary, highlight) {
  return { base, primary, secondary, highlight };
}

/** Colours of the drawn record sleeves. Like real artwork, they are the same in every theme. */
export const sleevePalettes = {
  harbor: createSleevePalette('#15323f', '#ea7a4b', '#2d6a73', '#f5e0ac'),
  indigo: createSleevePalette('#212b58', '#eb9fb1', '#4d559e', '#fae6c6'),
  forest: createSleevePalette('#2f4b35', '#dcb54c', '#6c8d55', '#f3e9d2'),
  ember: createSleevePalette('#411b12', '#f6b437', '#d9572b', '#fbe6c2'),
  plum: createSleevePalette('#6d3560', '#f1a35e', '#b5567a', '#fbe8cd'),
  lagoon: createSleevePalette('#101a1e', '#52b5a6', '#245a5f', '#e6efe2'),
  mist: createSleevePalette('#c6d6d0', '#d9552f', '#7fa6a6', '#28506a'),
  sand: createSleevePalette('#f0d9a8', '#1f418f', '#e59a4a', '#cf3a2b'),
  brick: createSleevePalette('#b23e2d', '#f6c9a0', '#6e2320', '#fdf0dc'),
  cobalt: createSleevePalette('#1f4a94', '#f5c64f', '#6f9bd6', '#f7efe0'),
  blush: createSleevePalette('#efbfb4', '#a82f45', '#e0806f', '#35264a'),
  olive: createSleevePalette('#d9a833', '#26382e', '#b5622a', '#fbf0d3'),
  graphite: createSleevePalette('#26232b', '#e2583e', '#5d5566', '#efe4d3'),
  pine: createSleevePalette('#14554f', '#f4a992', '#3f8f7c', '#fbeedb'),
  violet: createSleevePalette('#33245c', '#f08a5d', '#8668c0', '#f9dfb0'),
  sky: createSleevePalette('#a9c8de', '#1d3557', '#f6ead2', '#d9553f'),
};

/** Fixed colours of the objects in illustrations. */
export const illustrationColors = {
  vinyl: '#1d1917',
  groove: '#5e544c',
  paper: '#fbf4e8',
  device: '#514841',
  paperShade: '#dccfbc',
  steel: '#a39a90',
  wood: '#c98b55',
  woodShade: '#96603a',
  goldShade: '#d4922a',
  objectShadow: 'rgba(30, 18, 8, 0.24)',
  gold: '#f0b63f',
  coral: '#ea7a4b',
  pink: '#eb9fb1',
  teal: '#52b5a6',
};
