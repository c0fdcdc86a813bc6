/** An installed app comes from no page, and the system itself refuses plain HTTP in a release build. */
export const isSecurePage = true;
