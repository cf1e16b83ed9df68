import { screen } from '@testing-library/react-native';
import { waitMs } from './clock.js';

// The navigator renders once more, shortly after a change of tab.
const PAST_TAB_CHANGE_MS = 100;

const allViews = () => screen.container.queryAll(() => true);

const ownName = ({ props }) => props?.['aria-label'] ?? props?.accessibilityLabel;

// A TouchArea's name is on the view inside its gesture detector.
function controlName(view) {
  if (!view) return 'something unnamed';
  const named = view.props.handlerTags ? view.children[0] : view;
  return ownName(named) ?? controlName(view.parent);
}

/** The names of the controls that React draws again during `action`. A render makes new props. */
export async function redrawnBy(action) {
  await waitMs(PAST_TAB_CHANGE_MS);
  const propsBefore = new Set(allViews().map(({ props }) => props));
  await action();
  const redrawn = allViews().filter(({ props }) => !propsBefore.has(props));
  return [...new Set(redrawn.map(controlName))];
}
