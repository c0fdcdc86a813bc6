export { shareTestCluster as default } from './cluster';
