export const hasOverlap = ({ flags }) => flags.some(({ code }) => code === 'overlap');
