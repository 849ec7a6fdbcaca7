export const createDevPushServices = () => ({});
