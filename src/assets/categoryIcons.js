import {
  BedDouble,
  Bus,
  Car,
  CardSim,
  CarTaxiFront,
  Luggage,
  Plane,
  ShieldCheck,
  Ticket,
  TrainFront,
} from "./icons";

export default {
  flight: Plane,
  hotel: BedDouble,
  tour: Ticket,
  transfer: CarTaxiFront,
  train: TrainFront,
  bus: Bus,
  car: Car,
  esim: CardSim,
  insurance: ShieldCheck,
  luggage: Luggage,
};
