import { expect, test } from "vitest";

import { templates } from "../agendaSources/templates";
import { plannedTotal } from "./agenda";
import { fitTopics } from "./fitTopics";

test.each(templates)(
  "the $key template fills any usual meeting exactly",
  (template) => {
    const topics = template.topics.map(([title, plannedMinutes]) => ({
      title,
      plannedMinutes,
    }));
    for (let minutes = 15; minutes <= 240; minutes++) {
      const fitted = fitTopics(topics, minutes);
      expect(plannedTotal(fitted)).toBe(minutes);
      expect(fitted.every(({ plannedMinutes }) => plannedMinutes >= 1)).toBe(
        true,
      );
    }
    for (const minutes of [-10, 0, 2, 1440]) {
      expect(fitTopics(topics, minutes)).toBe(topics);
    }
  },
);
