export { getDollhouseAspectRatio } from '../../domain/dollhouseLayout';
export { BeforeAfterSlider } from './BeforeAfterSlider';
export { Confetti } from './Confetti';
export { Dollhouse, getHouseStateName } from './Dollhouse';
export { getRoomImageSource, RoomImage } from './RoomImage';
export { SparkleBurst } from './SparkleBurst';
