export const LONG_BIKE_NAME = 'Whistler Bike Park and Squamish Enduro 1';
export const LONG_SETUP_NAME =
  'Whistler Bike Park and Squamish Enduro, race day';
