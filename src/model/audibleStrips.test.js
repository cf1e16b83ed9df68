import { blankProject } from '../../test/blankProject.js';
import { audibleStrips } from './audibleStrips.js';

/** The channels, 1 to 7, that are heard. */
function heard({ muted = [], soloed = [], bypass = false }) {
  const { mixer, master } = blankProject((project) => {
    muted.forEach((channel) => (project.mixer[channel - 1].mute = true));
    soloed.forEach((channel) => (project.mixer[channel - 1].solo = true));
    project.master.effect.bypass = bypass;
  });
  const isAudible = audibleStrips(mixer, master);
  return mixer.filter((_, strip) => isAudible[strip]).map(({ channel }) => channel);
}

test.each([
  ['every strip is heard with no mute or solo', {}, [1, 2, 3, 4, 5, 6, 7]],
  ['a muted strip is not heard', { muted: [2] }, [1, 3, 4, 5, 6, 7]],
  ['only soloed strips are heard', { soloed: [2, 5] }, [2, 5]],
  ['a mute outranks a solo', { soloed: [2, 5], muted: [2] }, [5]],
  ['the return can be soloed', { soloed: [7] }, [7]],
  ['the return of a bypassed effect is not heard', { bypass: true }, [1, 2, 3, 4, 5, 6]],
])('%s', (_, settings, channels) => {
  expect(heard(settings)).toEqual(channels);
});
