export const charts = {
  courseMap: 'Course map',
  elevation: 'Elevation profile over {{distance}}, between {{lowest}} and {{highest}}',
};
