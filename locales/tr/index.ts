import { aboutText } from "./about";
import { commonText } from "./common";
import { homeText } from "./home";
import { settingsText } from "./settings";
import { statsText } from "./stats";
import { studyText } from "./study";
import { wordsText } from "./words";

export const tr = {
  ...aboutText,
  ...commonText,
  ...homeText,
  ...settingsText,
  ...statsText,
  ...studyText,
  ...wordsText,
};
