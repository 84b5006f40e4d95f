/** The name of both widgets in app.json. */
export const WIDGET_NAME = 'WaterWidget';

/** The link that a tap outside the buttons opens. */
export const TODAY_URL = 'brimful:///';
