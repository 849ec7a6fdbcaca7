export const startPushDelivery = async () => async () => {};
