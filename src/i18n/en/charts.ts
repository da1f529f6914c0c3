export const charts = {
  elevation: 'Elevation profile over {{distance}}, between {{lowest}} and {{highest}}',
};
