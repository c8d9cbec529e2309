import assert from "node:assert/strict";
import { test } from "node:test";

import { spawnScript } from "./support/childProcess";
import { type ModelResponder, respondWithValidOutput, startMockModel } from "./support/mockModel";

async function runEval(responder: ModelResponder) {
  const model = await startMockModel();
  model.setResponder(responder);
  const evalProcess = spawnScript("eval/main.ts", model.settings);
  const exitCode = await evalProcess.exitCode;
  await model.close();
  return { exitCode, output: evalProcess.getOutput() };
}

test("a model with constant output passes only the cases that its output fits", async () => {
  const { exitCode, output } = await runEval(respondWithValidOutput);

  assert.match(output, /PASS check: He borrowed me his pen\./);
  assert.match(output, /FAIL check: We agreed to meet at six\.\s+expected: verdict is correct/);
  assert.match(output, /PASS fill: ambiguous/);
  assert.match(output, /FAIL fill: library/);
  assert.equal(exitCode, 1);
});

test("a model error fails its case and the remaining cases still run", async () => {
  const { output } = await runEval((_request, reply) =>
    reply.code(404).send({ error: { message: "No such model" } })
  );

  assert.match(output, /FAIL fill: ambiguous\s+404 No such model/);
  assert.match(output, /passed 0 of 30 cases/);
});
