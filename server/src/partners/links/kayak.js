const SEARCH_PAGE = "https://www.kayak.com/cars";

export default {
  name: "Kayak",
  categories: ["car"],
  fallback: true,
  link({ destination, startDate, endDate }) {
    const words = destination?.name.match(/[\p{L}\p{M}\p{N}]+/gu);
    if (!words || !startDate || !endDate) {
      return { url: SEARCH_PAGE, carries: [] };
    }
    const place = encodeURIComponent(words.join("-"));
    return {
      url: `${SEARCH_PAGE}/${place}/${startDate}/${endDate}`,
      carries: ["destination", "startDate", "endDate"],
    };
  },
};
