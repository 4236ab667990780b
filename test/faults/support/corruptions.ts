import { MAX_MESSAGE_LENGTH } from "../../../src/protocols/obs/messages";

const PADDING = " ".repeat(MAX_MESSAGE_LENGTH);

/** Each returns a replacement for the text of a message. */
export const FRAME_CORRUPTIONS = {
  truncated: (text: string) => text.slice(0, text.length / 2),
  oversized: (text: string) => text + PADDING,
  binary: (text: string) => new TextEncoder().encode(text).buffer,
};

const mapFields = (fields, replaceValue) =>
  Object.fromEntries(Object.entries(fields ?? {}).map(([name, value]) => [name, replaceValue(value)]));

/** Each returns a replacement for the data of a response or an event. */
export const DATA_CORRUPTIONS = {
  "without data": () => undefined,
  "with objects as values": (fields) => mapFields(fields, () => ({ length: 1 })),
  "with null values and list items": (fields) =>
    mapFields(fields, (value) => (Array.isArray(value) ? [null] : null)),
};

export const CORRUPTION_NAMES = [...Object.keys(FRAME_CORRUPTIONS), ...Object.keys(DATA_CORRUPTIONS)];

/** A `transformMessage` for the responses or events of `messageType`, and the count of messages that it changed. */
export function createCorruptor(messageType: string, corruptionName: string) {
  const corruptor = { isEnabled: true, corruptedCount: 0, transformMessage };

  function transformMessage(text: string) {
    const message = JSON.parse(text);
    const targets = (message.d.results ?? [message.d]).filter(
      ({ requestType, eventType }) => (requestType ?? eventType) === messageType,
    );
    if (!corruptor.isEnabled || targets.length === 0) return text;
    corruptor.corruptedCount += 1;
    if (corruptionName in FRAME_CORRUPTIONS) return FRAME_CORRUPTIONS[corruptionName](text);
    for (const target of targets) {
      const fieldName = target.eventType ? "eventData" : "responseData";
      target[fieldName] = DATA_CORRUPTIONS[corruptionName](target[fieldName]);
    }
    return JSON.stringify(message);
  }

  return corruptor;
}
