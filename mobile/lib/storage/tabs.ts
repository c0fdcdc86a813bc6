import { onlyTab } from './only-tab';

export const tabs = onlyTab();
