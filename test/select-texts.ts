import { parse } from 'node-html-parser';

/** Returns the decoded text of each element of `html` that matches `selector`. */
export function selectTexts(html: string, selector: string): string[] {
  return parse(html)
    .querySelectorAll(selector)
    .map((element) => element.text);
}
