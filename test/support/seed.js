require('fast-check').configureGlobal({ seed: 1609, numRuns: 1000 });
