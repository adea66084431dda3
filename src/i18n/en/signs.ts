// `name` is for reports, `tile` goes beside the picture in two lines, and `counts` explains it.
// A key that ends in `_reconstructed` or `_flat` takes the plain key's place on such a side.
export const signs = {
  lump: {
    name: 'New lump or thickening',
    tile: 'Lump or\nthickening',
    counts: 'In the breast, in the armpit or by the collarbone. Hard or soft, sore or not.',
    counts_reconstructed: 'In the breast, along the scar, in the armpit or by the collarbone.',
    counts_flat: 'On the chest wall, along the scar, in the armpit or by the collarbone.',
  },
  dimpling: {
    name: 'Dimpled or puckered skin',
    tile: 'Dimpled\nskin',
    counts: 'Skin that pulls in, has thickened or looks like orange peel.',
  },
  rash: {
    name: 'Rash, flaking or a sore',
    tile: 'Rash or\nsore',
    counts: 'Anywhere on the skin or the nipple.',
    counts_reconstructed: 'Anywhere on the skin, the scar or a nipple.',
    counts_flat: 'Anywhere on the skin or the scar.',
  },
  shape: {
    name: 'New size or shape',
    tile: 'New size\nor shape',
    counts: 'A change in outline. A difference that you have always had does not count.',
  },
  nipple_in: {
    name: 'Nipple newly turned in',
    tile: 'Nipple\nturned in',
    counts: 'It points inward, and did not before.',
  },
  fluid: {
    name: 'Fluid from the nipple',
    name_reconstructed: 'Fluid from nipple or scar',
    name_flat: 'Fluid from scar or skin',
    tile: 'Nipple\nfluid',
    tile_reconstructed: 'Leaking\nfluid',
    tile_flat: 'Leaking\nfluid',
    counts: 'Any discharge other than milk, with or without blood. Look only: do not squeeze.',
    counts_reconstructed: 'Any discharge, with or without blood. Look only: do not squeeze.',
    counts_flat: 'Any discharge, with or without blood. Look only: do not squeeze.',
  },
  heat: {
    name: 'Hot, redder or darker area',
    tile: 'Hot, redder\nor darker',
    counts: 'Redness can be hard to see on brown or black skin, so feel for heat too.',
  },
  fever: {
    name: 'Fever with breast pain',
    name_flat: 'Fever with pain there',
    tile: 'Fever\nwith pain',
    counts: 'A high temperature or shivering while this side hurts.',
  },
  // A yes that does not say which sign it was.
  skinChange: {
    name: 'Change in skin, nipple or shape',
    name_reconstructed: 'Change in skin, scar or shape',
    name_flat: 'Change in skin or scar',
  },
  hotOrFever: { name: 'Heat, new redness or fever' },
} as const;
