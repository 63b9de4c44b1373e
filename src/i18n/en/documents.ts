export default { refusals: {}, validation: {} };
