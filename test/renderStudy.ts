import { createLearner } from "./createLearner";
import { renderApp } from "./renderApp";

/** Opens Study on the first new words of A1: "go", "good", "friend" and so on. */
export async function renderStudy(settings = {}) {
  const learner = await createLearner({ levels: ["A1"], settings });
  await renderApp(learner.services, "/study");
  return learner;
}
