import { fireEvent, screen } from "@testing-library/react-native";

import { COLOR_SCHEMES } from "@/constants/colors";
import { OPENING_LINES } from "@/domain/chat";

import {
  CHAT_INPUT_LABEL,
  CHAT_LIMIT_TEXT,
  finishRequests,
  getLastRequestBody,
  listRequests,
  sendMessage,
} from "../aiHelpers";
import { TODAY } from "../builders";
import { createLearner } from "../createLearner";
import { enterText, flushUpdates, pressControl, renderApp } from "../renderApp";

const CAFE_URL = "/conversation/cafe";
const FIRST_REPLY = "Good choice! Would you like a small or a large one?";

describe("the scene list", () => {
  test("shows the four scenes and the messages left", async () => {
    const { services } = await createLearner({ settings: { chatDay: TODAY, chatUsedToday: 3 } });

    await renderApp(services, "/chat");

    expect(screen.getAllByRole("button", { name: /Start$/ })).toHaveLength(4);
    expect(screen.getByText("7/10")).toBeOnTheScreen();
  });

  test("shows the limit note when no message is left", async () => {
    const { services } = await createLearner({ settings: { chatDay: TODAY, chatUsedToday: 10 } });

    await renderApp(services, "/chat");

    expect(screen.getByText(CHAT_LIMIT_TEXT)).toBeOnTheScreen();
  });

  test("opens for an unknown scene", async () => {
    const { services } = await createLearner();

    const app = await renderApp(services, "/conversation/airport");

    expect(app.getPathname()).toBe("/chat");
  });
});

describe("sending", () => {
  test("the opening line is bundled and free", async () => {
    const { services } = await createLearner();

    await renderApp(services, CAFE_URL);

    expect(screen.getByText(OPENING_LINES.cafe)).toBeOnTheScreen();
    expect(screen.getByText("10/10 left")).toBeOnTheScreen();
    expect(listRequests(services)).toEqual([]);
  });

  test("a typing indicator shows until the reply arrives", async () => {
    const { services } = await createLearner();
    services.fakeApi.setMode("slow");
    await renderApp(services, CAFE_URL);

    await sendMessage("A tea, please.");
    expect(screen.getByText("A tea, please.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Typing a reply")).toBeOnTheScreen();

    await finishRequests();
    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Typing a reply")).toBeNull();
  });

  test("a double tap sends one message", async () => {
    const { services } = await createLearner();
    await renderApp(services, CAFE_URL);
    await enterText(CHAT_INPUT_LABEL, "A tea, please.");

    const sendButton = screen.getByRole("button", { name: "Send" });
    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await flushUpdates();

    expect(listRequests(services)).toEqual(["POST /ai/chat"]);
  });

  test.each([
    [0, "  ", 0],
    [500, "a".repeat(500), 1],
    [501, "a".repeat(501), 0],
  ])("a message of %i characters is sent only if valid", async (_length, text, requestCount) => {
    const { services } = await createLearner();
    await renderApp(services, CAFE_URL);

    await sendMessage(text);

    expect(listRequests(services)).toHaveLength(requestCount);
  });

  test("the request names the scene, the level and the local date", async () => {
    const { services } = await createLearner({ levels: ["B1", "B2"] });
    await renderApp(services, "/conversation/travel");

    await sendMessage("To Rome.");

    expect(getLastRequestBody(services)).toMatchObject({
      scene: "travel",
      text: "To Rome.",
      level: "B1",
      localDate: TODAY,
    });
  });

  test("the request carries the last 10 turns", async () => {
    const { services } = await createLearner();
    await renderApp(services, CAFE_URL);

    for (let number = 1; number <= 7; number += 1) {
      await sendMessage(`Message ${number}`);
    }

    const { history } = getLastRequestBody(services);
    expect(history).toHaveLength(10);
    expect(history[0]).toEqual({ role: "user", text: "Message 2" });
  });

  test("the request carries at most 50 learned words", async () => {
    const { services, connection } = await createLearner();
    connection.sqlite.exec("UPDATE progress SET state = 'learning', box = 2");
    await renderApp(services, CAFE_URL);

    await sendMessage("A tea, please.");

    expect(getLastRequestBody(services).knownWords).toHaveLength(50);
  });

  test("the relay's remaining count overwrites the local count", async () => {
    const { services } = await createLearner({ settings: { chatDay: TODAY, chatUsedToday: 6 } });
    await renderApp(services, CAFE_URL);

    await sendMessage("A tea, please.");

    expect(screen.getByText("9/10 left")).toBeOnTheScreen();
  });

  test("a reply can be listened to", async () => {
    const { services } = await createLearner();
    await renderApp(services, CAFE_URL);
    await sendMessage("A tea, please.");

    await pressControl(`Listen: ${FIRST_REPLY}`);

    expect(services.speech.speakText).toHaveBeenCalledWith(FIRST_REPLY, 1);
  });
});

describe("learned words", () => {
  test("an inflection of a learned word is highlighted, and a box 1 word is not", async () => {
    const learner = await createLearner();
    await learner.startWord("borrow", { box: 2 });
    await learner.startWord("lend", { box: 1 });
    await renderApp(learner.services, CAFE_URL);

    await sendMessage("I borrowed the cup that you lend to guests.");

    expect(screen.getByText("borrowed")).toHaveStyle({ color: COLOR_SCHEMES.light.success });
    expect(screen.queryByText("lend")).toBeNull();
  });

  test("a suggested word's chip inserts the word", async () => {
    const learner = await createLearner();
    await learner.startWord("borrow", { box: 2 });
    await renderApp(learner.services, CAFE_URL);
    await enterText(CHAT_INPUT_LABEL, "Can I");

    await pressControl("Insert borrow");

    expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveProp("value", "Can I borrow ");
  });
});

describe("a saved conversation", () => {
  async function leaveAfterSending(mode: "normal" | "slow" = "normal") {
    const { services } = await createLearner();
    services.fakeApi.setMode(mode);
    const app = await renderApp(services, "/chat");
    await pressControl(/^Café/);
    await sendMessage("A tea, please.");
    await pressControl("Back");
    return { services, app };
  }

  test("resumes after the app restarts", async () => {
    const { services, app } = await leaveAfterSending();
    app.unmount();

    await renderApp(services, "/chat");
    await pressControl(/^Café.*Resume$/);

    expect(screen.getByText("A tea, please.")).toBeOnTheScreen();
    expect(screen.getByText("9/10 left")).toBeOnTheScreen();
  });

  test("does not appear in another scene", async () => {
    await leaveAfterSending();

    await pressControl(/^Travel/);

    expect(screen.getByText(OPENING_LINES.travel)).toBeOnTheScreen();
    expect(screen.queryByText("A tea, please.")).toBeNull();
  });

  test("stores and counts a reply that arrives after the learner has left", async () => {
    await leaveAfterSending("slow");

    await finishRequests();

    expect(screen.getByText("9/10")).toBeOnTheScreen();
    await pressControl(/^Café.*Resume$/);
    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen();
  });

  test("restarts without returning a message to the limit", async () => {
    await leaveAfterSending();

    await pressControl("Restart: Café");

    expect(screen.queryByText("A tea, please.")).toBeNull();
    expect(screen.getByText("9/10 left")).toBeOnTheScreen();
  });

  test("stays when the restart is cancelled", async () => {
    const { services } = await leaveAfterSending();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl("Restart: Café");

    expect(screen.getByRole("button", { name: /^Café.*Resume$/ })).toBeOnTheScreen();
  });
});
