/** Where the scanner's frame is drawn, and so where a code counts, as shares of the camera's view. It is centred across. */
export const FRAME = { top: 0.31, width: 0.75, height: 0.22 };
