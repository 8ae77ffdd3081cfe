/** The ports of `npm run dev`. */
export const DEV_PORTS = {
  api: 4000,
  simulator: 4001,
  phone: 8081,
  preview: 8082,
  /**
   * The preview from another origin, and so with its own session. Another hostname would not do:
   * a browser that blocks third-party cookies denies storage to such a frame.
   */
  secondPreview: 8083,
} as const;
