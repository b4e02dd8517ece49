import { useEffect, useState } from "react";

/** The time, read from the clock so that it is right after a suspension. */
const useNow = (everyMs) => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
};

export default useNow;
