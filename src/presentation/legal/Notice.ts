/** An entry of notices.json, which `npm run build:notices` generates. */
export interface Notice {
  name: string;
  /** An SPDX expression, such as `MIT`. */
  licence: string;
  text: string;
}
