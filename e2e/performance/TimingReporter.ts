/** Prints what the tests passed to `reportTiming` as one table per file, in source order. */
export default class TimingReporter {
  onBegin(_config, rootSuite) {
    this.fileSuites = rootSuite.suites.flatMap((projectSuite) => projectSuite.suites);
  }

  onEnd() {
    for (const fileSuite of this.fileSuites) {
      const rows = fileSuite
        .allTests()
        .flatMap(({ title, annotations }) =>
          annotations.map(({ description }) => ({ case: title, ...JSON.parse(description) })),
        );
      console.table(rows);
    }
  }
}
