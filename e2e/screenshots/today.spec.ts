import { defineScene } from './scene';

defineScene('today', {});
