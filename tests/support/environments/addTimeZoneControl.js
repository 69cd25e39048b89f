const DEFAULT_TIME_ZONE = 'Europe/London';

/** Tests see a copy of `process.env`, so only the environment can change the real `TZ`. */
module.exports = function addTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = DEFAULT_TIME_ZONE;
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }

    handleTestEvent(event) {
      if (event.name === 'test_done') process.env.TZ = DEFAULT_TIME_ZONE;
    }
  };
};
