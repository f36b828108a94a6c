/** The result of a database read that a screen is waiting for. */
export type Loadable<Data> =
  { status: 'loading' } | { status: 'error' } | { status: 'ready'; data: Data };
