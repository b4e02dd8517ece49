export default {
  name: "SafetyWing",
  categories: ["insurance"],
  link: () => ({ url: "https://safetywing.com/nomad-insurance", carries: [] }),
};
