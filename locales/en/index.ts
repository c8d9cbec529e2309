import { aboutText } from "./about";
import { chatText } from "./chat";
import { commonText } from "./common";
import { homeText } from "./home";
import { recordingText } from "./recording";
import { sentenceCheckText } from "./sentenceCheck";
import { settingsText } from "./settings";
import { statsText } from "./stats";
import { studyText } from "./study";
import { wordsText } from "./words";

export const en = {
  ...aboutText,
  ...chatText,
  ...commonText,
  ...homeText,
  ...recordingText,
  ...sentenceCheckText,
  ...settingsText,
  ...statsText,
  ...studyText,
  ...wordsText,
};
