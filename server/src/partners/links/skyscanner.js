import { address } from "../address.js";

const PAGES = "https://www.skyscanner.net/g/referrals/v1/cars";

// The results page insists on times and an age. The traveller can change them there.
const PICK_UP_TIME = "10:00";
const SAME_DAY_RETURN_TIME = "18:00";
const DRIVER_AGE = 30;

export default {
  name: "Skyscanner",
  categories: ["car"],
  link({ destination, startDate, endDate }) {
    const pickupPlace = destination?.airport;
    if (!destination || !startDate || !endDate) {
      // The place may be ignored here, but it keeps two saved cities apart.
      return { url: address(`${PAGES}/home`, { pickupPlace }), carries: [] };
    }
    if (!pickupPlace) return null;
    const returnTime =
      startDate === endDate ? SAME_DAY_RETURN_TIME : PICK_UP_TIME;
    return {
      url: address(`${PAGES}/day-view`, {
        pickupPlace,
        pickupTime: `${startDate}T${PICK_UP_TIME}`,
        dropoffTime: `${endDate}T${returnTime}`,
        driverAge: DRIVER_AGE,
      }),
      carries: ["destination", "startDate", "endDate"],
    };
  },
};
