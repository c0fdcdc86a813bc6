/** The rows follow a moment behind the search box, so that typing never waits for them. */
export { useDeferredValue as useTypedQuery } from 'react';
