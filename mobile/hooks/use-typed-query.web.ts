/** A browser redraws only the rows in view, which is done sooner in the keystroke's own frame. */
export const useTypedQuery = <Query>(query: Query): Query => query;
