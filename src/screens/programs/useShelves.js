import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { useState } from 'react';
import { useProgramValue } from '../../contexts/ProgramContext.js';
import { PROGRAM_CATEGORIES, TEMPLATE_PROGRAMS } from '../../model/templates/sounds.js';
import { useLibrary } from './useLibrary.js';

export const OWN_SHELF = 'My programs';

const SHELVES = [OWN_SHELF, ...PROGRAM_CATEGORIES];
const TEMPLATES_BY_SHELF = groupBy(TEMPLATE_PROGRAMS, 'category');

/** The browser's open shelf, which is the loaded program's until another is chosen. */
export function useShelves() {
  const { programs, unreadable } = useLibrary();
  const [loadedId, loadedShelf] = useProgramValue(({ id, isTemplate, category }) => [
    id,
    isTemplate ? category : OWN_SHELF,
  ]);
  const [choice, setChoice] = useState(null);
  if (choice && choice.loadedId !== loadedId) setChoice(null);

  const ownEntries = [...sortBy(programs, ({ name }) => name.toLowerCase()), ...unreadable];
  const entriesOn = (name) => TEMPLATES_BY_SHELF[name] ?? ownEntries;
  const shelf = choice?.shelf ?? loadedShelf;
  return {
    shelf,
    entries: entriesOn(shelf),
    options: SHELVES.map((name) => ({ value: name, label: name, count: entriesOn(name).length })),
    choose: (name) => setChoice({ shelf: name, loadedId }),
  };
}
