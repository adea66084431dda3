export const guide = {
  sides: { right: 'right', left: 'left' },
  format: { label: 'How to follow the steps', paced: 'Paced', video: 'Short video', text: 'Text' },
  readAloud: 'Read aloud',
  voice: { question: 'Read it aloud?', yes: 'Yes, read it aloud', no: 'No, stay silent' },
  voiceLanguage: 'en',
  play: 'Play',
  pause: 'Pause',
  playAgain: 'Play again',
  previous: 'Previous step',
  following: 'Following step',
  repeat: 'Repeat',
  numbered: '{{number}} of {{total}} · {{title}}',
  spoken: '{{title}}. {{caption}}',
  videoLabel: 'Video of the check for your {{side}} side',
  mirrored: 'As in a mirror',
  videoFailed: 'The video could not be played, so here are the same steps as text.',
  voiceFailed: 'The voice did not work. Check the text-to-speech settings on this device, or follow the captions.',
  // A caption's `_flat` or `_reconstructed` form replaces it for such a side.
  chapters: {
    lookArmsDown: {
      title: 'Look, arms down',
      caption:
        'Face a mirror, top half bare. With your arms down, then hands on hips, look for a change in size, outline, skin or nipples.',
      caption_flat:
        'Face a mirror, top half bare. With your arms down, then hands on hips, look for a change in your skin or along any scar.',
      caption_reconstructed:
        'Face a mirror, top half bare. With your arms down, then hands on hips, look for a change in size, outline, skin or scars.',
    },
    lookArmsUp: {
      title: 'Look, arms up',
      caption: 'Raise both arms and look again. Notice any fluid at the nipples.',
      caption_flat: 'Raise both arms and look again, across your chest and into each armpit.',
      caption_reconstructed: 'Raise both arms and look again, across your chest and into each armpit.',
    },
    lieDown: {
      title: 'Lie down',
      caption:
        'Lie on your back with your {{side}} arm behind your head. Use your {{other}} hand on your {{side}} breast.',
      caption_flat:
        'Lie on your back with your {{side}} arm behind your head. Use your {{other}} hand on the {{side}} side of your chest.',
    },
    fingerPads: {
      title: 'Use your finger pads',
      caption:
        'Use the flat pads of your three middle fingers, not the tips. Make slow, overlapping, coin-sized circles.',
    },
    pressure: {
      title: 'Press three ways',
      caption:
        'On each spot, press lightly for just under the skin, harder for deeper, then firmly for next to the ribs.',
    },
    pattern: {
      title: 'Keep to a pattern',
      caption: 'Work up and down in strips, from your armpit to your breastbone, so that you miss nothing.',
    },
    wholeArea: {
      title: 'Cover the whole area',
      caption:
        'Feel all of it: from your collarbone down to your bra line, and from your breastbone out to your armpit.',
      caption_flat:
        'Feel from above your collarbone to where a bra would sit, and from breastbone to armpit. Include all of any scar.',
      caption_reconstructed:
        'Feel from above your collarbone to your bra line, and from breastbone to armpit. Include the whole of each scar.',
    },
    armpit: {
      title: 'Feel your armpit',
      caption: 'Feel your {{side}} armpit. Then lower that arm and feel there once more.',
    },
    nipple: {
      title: 'Look at the nipple',
      title_flat: 'Look at the skin',
      title_reconstructed: 'Look at the skin',
      caption: 'Look for a new inward turn, a rash or fluid. Do not squeeze the nipple.',
      caption_flat: 'Look for new bumps, thickening at a scar, or redness away from it.',
      caption_reconstructed:
        'Look for new bumps, thickening at a scar, or redness away from it. If you have a nipple here, look but do not squeeze.',
    },
    upright: {
      title: 'Feel again upright',
      caption:
        'Sit or stand, raise your {{side}} arm and feel the whole area again. Soapy skin in the shower works well.',
    },
  },
  // The paced guide. Its words are for a glance, or for hearing with her eyes elsewhere.
  cues: {
    lookArmsDown: {
      title: 'Look in a mirror',
      caption: 'Arms down, then hands on hips. Look at shape, skin and nipples.',
      caption_flat: 'Arms down, then hands on hips. Look at your skin and any scar.',
      caption_reconstructed: 'Arms down, then hands on hips. Look at shape, skin and scars.',
    },
    lookArmsUp: { title: 'Raise both arms', caption: 'Look again, across your chest and into each armpit.' },
    lieDown: { title: 'Lie down', caption: 'Put your {{side}} arm behind your head. Feel with your {{other}} hand.' },
    fingerPads: {
      title: 'Three finger pads',
      caption: 'Make coin-sized circles. On each spot: light, medium, then firm.',
    },
    collarbone: { title: 'Collarbone', caption: 'Circle along your {{side}} collarbone, above it and then below.' },
    upperInner: { title: 'Upper inner part', caption: 'Work up and down in strips, as far as your breastbone.' },
    lowerInner: {
      title: 'Lower inner part',
      caption: 'Go on down beside your breastbone, to your bra line.',
      caption_flat: 'Go on down beside your breastbone, to your lower ribs.',
    },
    lowerOuter: { title: 'Lower outer part', caption: 'Work out toward your side. Light, medium, then firm.' },
    centre: {
      title: 'Around the nipple',
      title_flat: 'The centre',
      title_reconstructed: 'The centre',
      caption: 'Feel around and behind it. Look for any change. Do not squeeze.',
      caption_flat: 'Feel the middle of this side, and the whole of any scar.',
      caption_reconstructed: 'Feel the middle of this side, and the whole of each scar.',
    },
    upperOuter: { title: 'Upper outer part', caption: 'Work up and down in strips, out toward your armpit.' },
    armpit: { title: 'Armpit', caption: 'Circle through the whole hollow of your {{side}} armpit.' },
    armpitLowered: { title: 'Lower your arm', caption: 'Feel your armpit once more, with the arm relaxed.' },
    done: { title: 'This side is done', caption: 'You can feel it again sitting up. Tap Next when you are ready.' },
  },
  notes: {
    noPeriods: 'Without periods, pick a date that is easy to remember and check on it each month.',
    menopause: 'Check on the same date each month. Breasts usually feel softer and less lumpy once periods stop.',
    pregnancy:
      'Keep checking on the same date each month while you are pregnant, and have any lump or change looked at.',
    breastfeeding:
      'Check once the breast is emptied of milk. Milk does not count as fluid here. Have any lump or change looked at.',
    flat: 'The moves are the same on a flat side. After surgery, learning your new normal takes time.',
    reconstructed:
      'If you have an implant, press in at its edges to feel your ribs, and ask your surgeon to show you which part is implant.',
  },
} as const;
