import type { ChatRequest } from "@/api/chat";
import type { Scene } from "@/domain/chat";

/** Each script continues from the scene's opening line, which the app bundles. */
const SCRIPTS: Record<Scene, [string, ...string[]]> = {
  cafe: [
    "Good choice! Would you like a small or a large one?",
    "Of course. Would you like something to eat with that? The lemon cake is fresh today.",
    "Great. Is that to have here or to take away?",
    "That comes to six pounds fifty. How would you like to pay?",
    "Thank you! While you wait, what are your plans for the rest of the day?",
    "That sounds lovely. Here is your order. Can I get you anything else?",
  ],
  travel: [
    "That's a wonderful place to visit. How long are you going to stay?",
    "I see. Would you rather travel by train or by bus? The train is faster, but it costs more.",
    "There is one at a quarter past ten. Do you need a single or a return ticket?",
    "Here you are. Have you found somewhere to stay yet?",
    "Good. What would you most like to see while you are there?",
    "You will love it. Is there anything else I can help you with before you leave?",
  ],
  interview: [
    "Thank you. What made you apply for this position?",
    "That's good to hear. What would you say is your greatest strength?",
    "Can you tell me about a difficult problem that you solved at work or at school?",
    "Well done. Do you prefer working alone or in a team, and why?",
    "Where do you see yourself in five years?",
    "Thank you for your answers. Is there anything you would like to ask us?",
  ],
  exam: [
    "Thank you. What do you like most about the place where you live?",
    "Now let's talk about free time. What do you usually do at the weekend?",
    "Describe a person who has influenced you. Why is this person important to you?",
    "Some people say that technology makes us less social. Do you agree?",
    "Can you give me an example to support your opinion?",
    "Finally, how do you think education will change in the next twenty years?",
  ],
};

/** Returns the line after the last reply in `history`, and restarts at the end of the script. */
export function getCannedChatReply({ scene, history = [] }: ChatRequest): string {
  const script = SCRIPTS[scene];
  const lastReply = history.findLast(({ role }) => role === "assistant");
  const lastIndex = lastReply ? script.indexOf(lastReply.text) : -1;
  return script[lastIndex + 1] ?? script[0];
}
