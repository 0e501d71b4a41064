/** Registers each case of `contract` with `test`, the test function of node:test or Jest. */
export function testContract(test, contract, createHarness) {
  for (const [name, runCase] of Object.entries(contract)) {
    test(name, async () => runCase(await createHarness()));
  }
}
