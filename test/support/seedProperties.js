import fc from 'fast-check';

fc.configureGlobal({seed: 20240514, numRuns: 60});
