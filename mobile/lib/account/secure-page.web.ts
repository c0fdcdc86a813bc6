/** False for a page that came over plain HTTP from another machine. */
export const isSecurePage = window.isSecureContext;
