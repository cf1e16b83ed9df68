import { use } from 'react';

/** The value of a context that has no meaning outside its provider. */
export function useProvided(context, providerName) {
  const value = use(context);
  if (value === null) throw new Error(`This component must be inside ${providerName}`);
  return value;
}
