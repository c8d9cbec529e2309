import { modelConfigSchema, parseConfig } from "../config";
import { createModelClient } from "../model/modelClient";
import { formatError, runCommand } from "../runCommand";
import { CHAT_CASES, CHECK_CASES, FILL_CASES } from "./cases";
import { gradeChat, gradeCheck, gradeFill, type Grades } from "./graders";

const MIN_PASS_RATE = 0.9;

async function evaluateModel(): Promise<void> {
  const config = parseConfig(modelConfigSchema, process.env);
  const model = createModelClient(config);
  const results: boolean[] = [];

  async function runCase<Output>(
    title: string,
    generateOutput: (signal: AbortSignal) => Promise<Output>,
    gradeOutput: (output: Output) => Grades
  ): Promise<void> {
    const problems = await generateOutput(AbortSignal.timeout(config.MODEL_TIMEOUT_MS)).then(
      (output) => listProblems(gradeOutput(output), output),
      (error: unknown) => [formatError(error)]
    );
    const isPassed = problems.length === 0;
    results.push(isPassed);
    console.log([`${isPassed ? "PASS" : "FAIL"} ${title}`, ...problems].join("\n     "));
  }

  for (const fillCase of FILL_CASES) {
    await runCase(
      `fill: ${fillCase.word}`,
      (signal) => model.fillWord(fillCase, signal),
      (output) => gradeFill(fillCase, output)
    );
  }
  for (const checkCase of CHECK_CASES) {
    await runCase(
      `check: ${checkCase.sentence}`,
      (signal) => model.checkSentence(checkCase, signal),
      (output) => gradeCheck(checkCase, output)
    );
  }
  for (const chatCase of CHAT_CASES) {
    await runCase(
      `chat: ${chatCase.text}`,
      (signal) => model.continueChat(chatCase, signal),
      (output) => gradeChat(chatCase, output)
    );
  }

  const passCount = results.filter(Boolean).length;
  console.log(`\n${config.MODEL_NAME} passed ${passCount} of ${results.length} cases`);
  process.exitCode = passCount / results.length >= MIN_PASS_RATE ? 0 : 1;
}

function listProblems(grades: Grades, output: unknown): string[] {
  const problems = Object.keys(grades)
    .filter((criterion) => !grades[criterion])
    .map((criterion) => `expected: ${criterion}`);
  return problems.length === 0 ? [] : [...problems, `received: ${JSON.stringify(output)}`];
}

runCommand(evaluateModel);
